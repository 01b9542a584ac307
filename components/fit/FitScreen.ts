import { FitView } from './FitView';
import { withKeyboardFit } from './withKeyboardFit';

export const FitScreen = withKeyboardFit(FitView);
