import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/theme';
import { StatusTag } from '@/components/ui/StatusTag';
import { formatVerdict, getOverallState } from '@/services/text/fitText';
import type { Verdict } from '@/types/fit';

interface VerdictTagProps {
  /** Undefined while it is being computed. */
  verdict: Verdict | undefined;
  isLink?: boolean;
}

export function PendingTag(): ReactElement {
  return <View style={useStyles().pending} />;
}

export function VerdictTag({ verdict, isLink }: VerdictTagProps): ReactElement {
  if (!verdict) return <PendingTag />;
  const state = verdict.kind === 'JUDGED' ? getOverallState(verdict.counts) : null;
  return <StatusTag text={formatVerdict(verdict)} state={state} isLink={isLink} />;
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  pending: {
    width: 72,
    height: 27,
    borderRadius: radius.card / 2,
    backgroundColor: colors.background,
  },
}));
