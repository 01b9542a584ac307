import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChoiceGroup, type ChoiceProps } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import { getProfileRow } from '@/services/catalog/profiles';
import { PROFILE_NAMES } from '@/services/text/names';
import { PROFILES, ROWS, type Profile } from '@/types/catalog';

import { ProfileBadge } from './ProfileBadge';

function formatHeightRange(profile: Profile): string {
  const heightsMm = ROWS.map((row) => getProfileRow(profile, row).heightMm);
  const limitsMm = uniq([Math.min(...heightsMm), Math.max(...heightsMm)]);
  return `${limitsMm.map((heightMm) => heightMm.toFixed(1)).join('–')} mm`;
}

export function ProfileChoice({
  hint,
  ...props
}: ChoiceProps<Profile> & { hint: string }): ReactElement {
  return (
    <Section title="Profile" hint={`${hint} Heights are typical.`}>
      <ChoiceGroup
        {...props}
        label="Profile"
        options={PROFILES}
        columnCount={3}
        getName={(profile) => PROFILE_NAMES[profile]}
        getCaption={formatHeightRange}
        renderPicture={(profile, isSelected) => (
          <ProfileBadge profile={profile} color={isSelected ? 'accent' : 'mutedText'} />
        )}
      />
    </Section>
  );
}
