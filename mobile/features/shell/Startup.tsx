import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { restoreSession } from '@/features/auth/restoreSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesRead, readPreferences } from '@/store/preferences';
import { fontFiles } from '@/theme/fontFiles';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until fonts, preferences and session are read, so that no wrong screen or language flashes by. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [hasPreferences, setHasPreferences] = useState(false);
  const hasSession = useAppSelector((state) => state.session.status !== 'loading');
  // Work can be recorded in the system's font too.
  const ready = (fontsLoaded || fontError !== null) && hasPreferences && hasSession;

  useEffect(() => {
    void readPreferences().then((preferences) => {
      dispatch(preferencesRead(preferences));
      setHasPreferences(true);
    });
    void restoreSession();
  }, [dispatch]);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready ? children : null;
}
