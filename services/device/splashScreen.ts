import * as SplashScreen from 'expo-splash-screen';

export function holdSplashScreen(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen(): void {
  SplashScreen.hide();
}
