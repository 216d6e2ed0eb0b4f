import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Text } from './Text';

/** The centred heading and explanation below the icon of an empty state or a result. */
export function StateMessage({ title, message }: { title: string; message?: string }) {
  return (
    <View style={styles.texts}>
      <Text role="heading" preset="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ texts: { width: '100%', maxWidth: 310, gap: SPACING.sm } });
