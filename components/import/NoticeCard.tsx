import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, IconTile, Text, type IconName } from '@/components/ui';
import { SPACING } from '@/lib/theme';

interface NoticeCardProps {
  tone: 'warning' | 'error';
  icon: IconName;
  title: string;
  /** The files that the notice is about. */
  fileNames?: string[];
  message: string;
  onDismiss?: () => void;
  /** Buttons, below the text. */
  children?: ReactNode;
}

export function NoticeCard({ tone, icon, title, fileNames, message, onDismiss, children }: NoticeCardProps) {
  const { t } = useTranslation();
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} tone={tone} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.texts}>
          <Text preset="bodyStrong">{title}</Text>
          {fileNames && (
            <Text preset="smallStrong" color={tone} numberOfLines={6}>
              {fileNames.join(', ')}
            </Text>
          )}
          <Text preset="small" color="textSecondary">
            {message}
          </Text>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            iconSize={18}
            color="textSecondary"
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  dismiss: { margin: -SPACING.md },
});
