import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFileActions } from '../../components/files/useFileActions';
import { MediaLabel } from '../../components/media/MediaLabel';
import { useViews } from '../../ui/useViews';
import type { DocumentViewerProps } from '../../ports/views';
import { MAX_TEXT_BYTES } from '../../services/preview/preview-content';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { useSwipeLock } from './Pager';
import type { ViewerProps } from './viewer-props';

type DocumentProps = ViewerProps & Pick<DocumentViewerProps, 'content' | 'onPageChange'>;

function Document({ file, page, ...viewerProps }: DocumentProps) {
  const { DocumentViewer } = useViews();
  const { colors } = useTheme();
  const styles = useStyles();
  // The web view zooms by itself, and then takes horizontal drags.
  useSwipeLock(page, true);
  const background = viewerProps.content.kind === 'pdf' ? colors.line : colors.card;
  return (
    <View style={[styles.document, { backgroundColor: background }]}>
      <DocumentViewer
        {...viewerProps}
        accessibilityLabel={file.name}
        colors={{ background, text: colors.text }}
      />
    </View>
  );
}

export function PdfPreview({ uri, ...props }: ViewerProps & { uri: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [position, setPosition] = useState<{ number: number; total: number }>();
  return (
    <>
      <Document
        {...props}
        content={{ kind: 'pdf', uri }}
        onPageChange={(number, total) => setPosition({ number, total })}
      />
      {position && <MediaLabel text={t('preview.page', position)} style={styles.pageLabel} />}
    </>
  );
}

export function TextPreview({
  text,
  isPartial,
  ...props
}: ViewerProps & { text: string; isPartial: boolean }) {
  const { t } = useTranslation();
  const { openFileWith } = useFileActions();
  const styles = useStyles();
  return (
    <>
      {isPartial && (
        <Notice
          message={t('preview.partialText', { shownBytes: MAX_TEXT_BYTES })}
          action={{ label: t('files.actions.openWith'), onPress: () => openFileWith(props.file) }}
          style={styles.notice}
        />
      )}
      <Document {...props} content={{ kind: 'text', text }} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  document: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  pageLabel: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
  },
  notice: { marginHorizontal: spacing.list, marginBottom: spacing.md },
}));
