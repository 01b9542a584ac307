import type { Profile, ProfileRow } from '@/types/catalog';

import profileData from './data/profiles.json';

const SPHERICAL_PROFILES: readonly Profile[] = ['SA', 'MT3', 'KAT', 'XDA', 'DSA', 'KAM'];

export function getProfileRow(profile: Profile, row: number): ProfileRow {
  const { heightsMm, mouldLabels } = profileData[profile];
  return { profile, row, heightMm: heightsMm[row], mouldLabel: mouldLabels?.[row] ?? null };
}

export function isSphericalProfile(profile: Profile): boolean {
  return SPHERICAL_PROFILES.includes(profile);
}

/** Heights compare as integers because 7.4 - 7.3 exceeds 0.1 in floating point. */
export function convertToTenths(millimetres: number): number {
  return Math.round(millimetres * 10);
}
