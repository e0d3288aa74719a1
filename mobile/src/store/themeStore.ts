import { z } from 'zod';
import { create } from 'zustand';
import { getServices } from '../services';
import { logError } from '../utils/errors';

const STORAGE_KEY = 'settings:themeMode';

const themeModeSchema = z.enum(['auto', 'light', 'dark']).catch('auto');
export type ThemeMode = z.output<typeof themeModeSchema>;

export const useThemeStore = create<{ mode: ThemeMode }>(() => ({ mode: 'auto' }));

export async function restoreThemeMode(): Promise<void> {
  useThemeStore.setState({
    mode: themeModeSchema.parse(await getServices().storage.getItem(STORAGE_KEY)),
  });
}

export function setThemeMode(mode: ThemeMode): void {
  useThemeStore.setState({ mode });
  getServices().storage.setItem(STORAGE_KEY, mode).catch(logError);
}
