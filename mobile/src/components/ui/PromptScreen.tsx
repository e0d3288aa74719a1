import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncActions } from '../../hooks/useAsyncActions';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Screen } from './Screen';

interface PromptAction {
  label: string;
  run(): Promise<unknown> | void;
}

interface Props extends Omit<EmptyStateProps, 'action'> {
  primaryAction: PromptAction;
  secondaryAction?: PromptAction;
  children?: ReactNode;
}

/** A full-screen question with one or two answers. A failed action shows its error inline. */
export function PromptScreen({
  primaryAction,
  secondaryAction,
  children,
  ...promptProps
}: Props): ReactNode {
  const { pendingAction, errorMessage, runAction } = useAsyncActions();

  function renderButton(action: PromptAction, variant: 'filled' | 'text'): ReactNode {
    return (
      <Button
        label={action.label}
        variant={variant}
        isLoading={pendingAction === action.label}
        onPress={() => runAction(action.label, action.run)}
      />
    );
  }

  return (
    <Screen
      footer={
        <>
          {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
          {renderButton(primaryAction, 'filled')}
          {secondaryAction && renderButton(secondaryAction, 'text')}
        </>
      }
    >
      <View style={styles.content}>
        <EmptyState {...promptProps} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
