import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { dismissToast, useFeedbackStore } from '../../store/feedbackStore';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { Banner } from './Banner';

const VISIBLE_DURATIONS_MS = { success: 3_000, error: 8_000 };
const SLIDE_DURATION_MS = 180;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useFeedbackStore((state) => state.toast);
  const top = useSafeAreaInsets().top + spacing.sm;
  const slideDistance = useReducedMotion() ? 0 : spacing.xxxl;
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return;
    translateY.setValue(-slideDistance);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
    if (toast.tone === 'neutral') return;
    const timer = setTimeout(dismissToast, VISIBLE_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, slideDistance, translateY]);

  if (!toast) return null;

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <Animated.View
      style={[
        styles.toast,
        toast.tone !== 'error' && styles.nonInteractive,
        { top, transform: [{ translateY }] },
      ]}
    >
      <Pressable accessible={false} onPress={dismissToast}>
        <Banner
          tone={toast.tone}
          message={toast.message}
          isLoading={toast.tone === 'neutral'}
          action={toast.action && { label: toast.action.label, onPress: runAction }}
        />
      </Pressable>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
}));
