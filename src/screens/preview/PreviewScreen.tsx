import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useEngine } from '../../hooks/useEngine';
import { useFile } from '../../hooks/useFile';
import type { ScreenProps } from '../../navigation/routes';
import { useBottomInset } from '../../ui/bottom-layout';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Pager } from './Pager';
import { PreviewFooter } from './PreviewFooter';
import { PreviewHeader } from './PreviewHeader';
import { PreviewPage } from './PreviewPage';
import { usePreviewSequence } from './usePreviewSequence';

/** A phone in landscape needs the height for the file. The header's menu has the same actions. */
const MIN_HEIGHT_FOR_FOOTER = 480;

/** Navigating to another file while this screen is open only changes its parameters. */
export function PreviewScreen(props: ScreenProps<'Preview'>) {
  return <FileSequence key={props.route.params.fileId} {...props} />;
}

function FileSequence({ route, navigation }: ScreenProps<'Preview'>) {
  const { t } = useTranslation();
  const { ports } = useEngine();
  const { fileIds, index, setIndex } = usePreviewSequence(route.params);
  const file = useFile(fileIds[index] ?? route.params.fileId);
  const [loadedFileId, setLoadedFileId] = useState<string>();
  const hasFooter = useWindowDimensions().height >= MIN_HEIGHT_FOR_FOOTER;
  const bottomInset = useBottomInset();
  const fileCount = fileIds.length;

  // From iOS 26, a swipe anywhere on the screen would go back instead of to the previous file.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  useEffect(() => {
    if (fileCount === 0) navigation.goBack();
  }, [fileCount, navigation]);

  if (!file) {
    return (
      <Screen header={<Header title={t('routes.files')} />}>
        <ErrorState title={t('files.info.removedTitle')} message={t('errors.fileRemoved')} />
      </Screen>
    );
  }
  const canPrefetch = loadedFileId === file.id && ports.device.getState().network === 'wifi';
  return (
    <Screen
      isFullWidth
      isScrollable={false}
      header={<PreviewHeader file={file} index={index} fileCount={fileCount} />}
      footer={
        hasFooter && (
          <PreviewFooter file={file} index={index} fileCount={fileCount} onIndexChange={setIndex} />
        )
      }
      contentStyle={{ marginBottom: hasFooter ? 0 : bottomInset }}
    >
      <Pager
        pageKeys={fileIds}
        index={index}
        onIndexChange={setIndex}
        renderPage={(fileId, page) => (
          <PreviewPage
            fileId={fileId}
            page={page}
            canPrefetch={canPrefetch}
            onLoaded={setLoadedFileId}
          />
        )}
      />
    </Screen>
  );
}
