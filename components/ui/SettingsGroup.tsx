import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Section } from './Section';

/** One bordered card of `SettingsRow`s and `SwitchRow`s. */
export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Each row draws a rule above itself. The card clips the first one.
  rows: { marginTop: -1 },
});
