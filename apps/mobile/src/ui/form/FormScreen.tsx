import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isRetryableError, useIsOnline } from '@/api';
import { navigateBack, showToast } from '@/lib';

import { Footer } from '../layout/Footer';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { useConfirmation } from '../overlay/ConfirmationSheet';
import { useBackButton } from '../overlay/useBackButton';
import { Button } from '../primitives/Button';
import { ProgressBar } from '../primitives/ProgressBar';
import { Text } from '../primitives/Text';
import { FormError } from './FormError';
import { FormScrollView } from './FormScrollView';
import type { FormFlow } from './useFormFlow';

interface FormScreenProps {
  title?: string;
  flow: FormFlow;
  submitLabel: string;
  headerAction?: ReactNode;
  /** False for input that is too short to be worth a question. */
  confirmsDiscard?: boolean;
  /** Called when the user agrees to leave unsaved changes. */
  onDiscard?: () => void;
  children: ReactNode;
}

function useDiscardConfirmation(isEnabled: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(isEnabled, ({ data }) =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm() {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    }),
  );
}

/** Leaving would lose the input on a failure, and on a success would close the next screen too. */
function showSubmittingToast(): void {
  showToast('info', 'Still sending. One moment.');
}

function getPrimaryLabel(flow: FormFlow, submitLabel: string): string {
  if (!flow.isLastStep) return 'Next';
  return isRetryableError(flow.error) ? 'Retry' : submitLabel;
}

function StepHeading({ flow }: { flow: FormFlow }): ReactNode {
  if (!flow.step) return null;
  return (
    <View className="gap-1 pt-1">
      <Text variant="meta" weight="semibold" color="primary">
        Step {flow.stepIndex + 1} of {flow.stepCount}
      </Text>
      <Text role="heading" variant="title">
        {flow.step.title}
      </Text>
      {flow.step.description ? (
        <Text variant="label" color="secondary">
          {flow.step.description}
        </Text>
      ) : null}
    </View>
  );
}

export function FormScreen({
  title,
  flow,
  submitLabel,
  headerAction,
  confirmsDiscard = true,
  onDiscard,
  children,
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const hasPreviousStep = flow.stepIndex > 0;
  const goToPreviousStep = (): void => flow.goToStep(flow.stepIndex - 1);

  useBackButton(isFocused && hasPreviousStep, goToPreviousStep);
  useBackButton(isFocused && flow.isSubmitting, showSubmittingToast);
  useDiscardConfirmation(confirmsDiscard && flow.hasUnsavedChanges, onDiscard);

  return (
    <Screen
      background="card"
      header={
        <Header
          variant="modal"
          title={title}
          onBack={flow.isSubmitting ? showSubmittingToast : navigateBack}
        >
          {headerAction}
        </Header>
      }
      offlineMessage="You’re offline. Connect to send this."
    >
      {flow.stepCount > 1 ? (
        <ProgressBar
          label="Form progress"
          fraction={(flow.stepIndex + 1) / flow.stepCount}
          className="mx-4 mb-2"
        />
      ) : null}
      <FormScrollView key={flow.stepIndex} failureCount={flow.failureCount}>
        <StepHeading flow={flow} />
        {children}
      </FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <FormError error={flow.error} className="mx-4 my-3" />
        <Footer>
          {hasPreviousStep ? (
            <Button
              variant="secondary"
              label="Back"
              onPress={goToPreviousStep}
              className="flex-1"
            />
          ) : null}
          <Button
            label={getPrimaryLabel(flow, submitLabel)}
            isLoading={flow.isSubmitting}
            isDisabled={flow.isLastStep && !isOnline}
            onPress={flow.submitStep}
            className="flex-[2]"
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
