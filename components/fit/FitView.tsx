import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';

import { PlateScreen } from '@/components/plate/PlateScreen';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { useUndoableChanges } from '@/components/toggle/useUndoableChanges';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/services/text/format';
import { formatLayout, formatProfileAndStem } from '@/services/text/keyText';
import { useOfferedActions } from '@/stores/collectionContext';
import type { Fit } from '@/types/fit';

import { FitDetails } from './FitDetails';
import { FitFooter, SoloFooter } from './FitFooter';
import { FitPlate } from './FitPlate';
import { KeySheet } from './KeySheet';
import { useFitPreview } from './useFitPreview';

interface FitViewProps {
  fit: Fit;
  /** Shown above the answer. */
  banner?: ReactNode;
  /** Replaces the advisor as the footer's main button. */
  primaryAction?: ReactNode;
}

export function FitView({ fit, banner, primaryAction }: FitViewProps): ReactElement {
  const { keyboard } = fit;
  const { openKeyboardEditor } = useOfferedActions();
  const { isShort } = useWindowClass();
  const { shownFit, soloSet, focus, setFocus, previewSlack, commitSlack } = useFitPreview(fit);
  const { switchSets, changeProfile, snackbar } = useUndoableChanges(keyboard.id);
  const [selectedPositionId, selectPosition] = useState<string | null>(null);
  // The lists follow at low priority, so they never delay the switch or the plate.
  const deferredStoredFit = useDeferredValue(fit);
  const deferredShownFit = useDeferredValue(shownFit);

  return (
    <PlateScreen
      hidesPlateWhileTyping
      header={
        <Header
          title={keyboard.name}
          subtitle={joinDetails([formatLayout(keyboard), formatProfileAndStem(keyboard)])}
        >
          {openKeyboardEditor && (
            <IconButton
              icon="edit-2"
              label="Edit keyboard"
              onPress={() => openKeyboardEditor(keyboard)}
            />
          )}
        </Header>
      }
      pinned={
        <>
          {!isShort && banner}
          <FitPlate
            fit={shownFit}
            highlightedSetId={focus?.mode === 'HIGHLIGHT' ? focus.setId : null}
            selectedPositionId={selectedPositionId}
            onSelectPosition={selectPosition}
          />
        </>
      }
      footer={
        soloSet ? (
          <SoloFooter set={soloSet} keyboard={keyboard} onExit={() => setFocus(null)} />
        ) : (
          <FitFooter keyboard={keyboard} primaryAction={primaryAction} />
        )
      }
    >
      <FitDetails
        storedFit={deferredStoredFit}
        shownFit={deferredShownFit}
        banner={isShort && banner}
        focus={focus}
        onFocus={setFocus}
        onSwitch={switchSets}
        onChangeProfile={changeProfile}
        onPreviewSlack={previewSlack}
        onCommitSlack={commitSlack}
        onSelectPosition={selectPosition}
      />
      {snackbar}
      {selectedPositionId !== null && (
        <KeySheet
          fit={shownFit}
          positionId={selectedPositionId}
          onSelectPosition={selectPosition}
        />
      )}
    </PlateScreen>
  );
}
