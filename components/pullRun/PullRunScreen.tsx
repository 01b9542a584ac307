import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { withKeyboardFit } from '@/components/fit/withKeyboardFit';
import { PlateScreen } from '@/components/plate/PlateScreen';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useDevice } from '@/stores/deviceContext';
import { usePullRun } from '@/stores/usePullRun';
import type { Fit } from '@/types/fit';
import type { PullRunStep } from '@/types/pullRun';

import { PullRunIntro } from './PullRunIntro';
import { PullRunPlate } from './PullRunPlate';
import { StepCard } from './StepCard';

function PullRunView({ fit }: { fit: Fit }): ReactElement {
  const device = useDevice();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<PullRunStep>>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { steps, doneStepIndexes, wasReset, toggleStep, clearProgress } = usePullRun(fit);
  const openSteps = steps.filter((_step, index) => !doneStepIndexes.includes(index));
  const currentStep = openSteps.at(0);
  useFocusEffect(device.keepScreenAwake);

  function pressStep(step: PullRunStep): void {
    toggleStep(steps.indexOf(step));
    const nextStep = openSteps.at(1);
    device.playHaptic(step === currentStep && !nextStep ? 'success' : 'light');
    if (step === currentStep && nextStep)
      listRef.current?.scrollToItem({ item: nextStep, animated: !isMotionReduced });
  }

  function restartRun(): void {
    setIsConfirming(false);
    clearProgress();
    listRef.current?.scrollToTop();
  }

  return (
    <PlateScreen
      header={
        <Header title="Pull run" subtitle={fit.keyboard.name}>
          <TextButton
            title="Start over"
            icon="rotate-ccw"
            disabled={doneStepIndexes.length === 0}
            onPress={() => setIsConfirming(true)}
          />
        </Header>
      }
      pinned={
        <PullRunPlate
          fit={fit}
          currentStep={currentStep}
          doneCount={doneStepIndexes.length}
          stepCount={steps.length}
        />
      }
      footer={
        !currentStep && (
          <>
            <Notice
              tone="success"
              title="Swap finished"
              message="Press every key once to check that it springs back."
            />
            <Button title="Done" onPress={() => navigateBack()} />
          </>
        )
      }
    >
      <CardList
        ref={listRef}
        data={steps}
        renderItem={({ item }) => (
          <StepCard
            step={item}
            isDone={!openSteps.includes(item)}
            isCurrent={item === currentStep}
            onToggle={() => pressStep(item)}
          />
        )}
        ListHeaderComponent={<PullRunIntro fit={fit} wasReset={wasReset} />}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Start over?"
          message="Every tick on this keyboard’s run is cleared."
          confirmTitle="Clear ticks"
          onCancel={() => setIsConfirming(false)}
          onConfirm={restartRun}
        />
      )}
    </PlateScreen>
  );
}

export const PullRunScreen = withKeyboardFit(PullRunView);
