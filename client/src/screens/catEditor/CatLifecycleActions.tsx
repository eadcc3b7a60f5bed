import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { showToast } from '../../components/toast';
import { isPaused } from '../../domain/pauses';
import type { Cat } from '../../domain/schemas';
import { useDistantRecordsPrompt } from '../../hooks/useDistantRecordsPrompt';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { deleteCat, pauseCat, resumeCat } from '../../store/thunks/cats';

/** Pausing, resuming and deleting. These act at once, without the form's Save. */
export function CatLifecycleActions({ cat, onDeleted }: { cat: Cat; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const promptForDistantRecords = useDistantRecordsPrompt();

  async function pauseRecording(): Promise<void> {
    const includesDistantRecords = await promptForDistantRecords([cat.id]);
    if (includesDistantRecords === null) return;
    dispatch(pauseCat(cat, includesDistantRecords));
    showToast(t('catEditor.paused'));
  }

  async function confirmDeletion(): Promise<void> {
    const deleteOption = { label: t('common.delete'), value: 'delete', isDestructive: true } as const;
    const pauseOption = { label: t('catEditor.pauseInstead'), value: 'pause' } as const;
    const choice = await dialogs.showDialog<'delete' | 'pause'>({
      title: t('catEditor.deleteTitle', { name: cat.name }),
      message: t('catEditor.deleteMessage', { name: cat.name }),
      cancelLabel: t('common.cancel'),
      options: isPaused(cat) ? [deleteOption] : [pauseOption, deleteOption],
    });
    if (choice === 'pause') await pauseRecording();
    if (choice === 'delete') {
      onDeleted();
      dispatch(deleteCat(cat));
    }
  }

  return (
    <>
      <ListSection>
        {isPaused(cat) ? (
          <ListRow
            leading={<IconDisc icon="play-outline" />}
            title={t('catEditor.resume')}
            subtitle={t('catEditor.resumeHint')}
            onPress={() => dispatch(resumeCat(cat))}
          />
        ) : (
          <ListRow
            leading={<IconDisc icon="pause-outline" />}
            title={t('catEditor.pause')}
            subtitle={t('catEditor.pauseHint')}
            onPress={pauseRecording}
          />
        )}
      </ListSection>
      <Button label={t('catEditor.delete')} icon="trash-outline" variant="destructive" onPress={confirmDeletion} />
    </>
  );
}
