import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, IconTile, Spinner, Text } from '@/components/ui';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme';
import type { StagedFile } from '@/lib/features/import/staging';
import { formatByteCount } from '@/lib/i18n/formatters';
import { RADII, SPACING } from '@/lib/theme';

const THUMBNAIL_SIZE = 52;

function FileTexts({ name, detail }: { name: string; detail: string }) {
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      <Text preset="smallStrong" numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
      <Text preset="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

interface FileRowProps {
  file: StagedFile;
  index: number;
  fileCount: number;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function FileRow({ file, index, fileCount, onMove, onRemove }: FileRowProps) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const styles = useStyles();
  const { name } = file;
  const size = formatByteCount(file.byteCount);
  return (
    <Card style={styles.row}>
      {file.kind === 'pdf' ? (
        <IconTile icon="file-document-outline" size={THUMBNAIL_SIZE} />
      ) : (
        <Image
          aria-hidden
          source={{ uri: fileStore.getUri(file.path) }}
          cachePolicy="memory"
          contentFit="cover"
          style={styles.thumbnail}
        />
      )}
      <FileTexts
        name={name}
        detail={file.kind === 'pdf' ? `${t('common.pageCount', { count: file.pageCount })} · ${size}` : size}
      />
      {fileCount > 1 && (
        <>
          <IconButton
            icon="chevron-up"
            label={t('import.review.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('import.review.moveDown', { name })}
            disabled={index === fileCount - 1}
            onPress={() => onMove(1)}
          />
        </>
      )}
      <IconButton
        icon="close"
        iconSize={20}
        color="textSecondary"
        label={t('import.review.remove', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}

export function UncheckedFileRow({ name }: { name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.row}>
      <View style={styles.thumbnail}>
        <Spinner />
      </View>
      <FileTexts name={name} detail={t('import.review.checking')} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.sm, paddingRight: 2 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2, marginLeft: SPACING.md },
}));
