import * as SplashScreen from 'expo-splash-screen';

export function preventSplashAutoHide(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplashScreen(): void {
  SplashScreen.hide();
}
