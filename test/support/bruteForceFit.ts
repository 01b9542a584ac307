import profileData from '@/services/catalog/data/profiles.json';

// An exhaustive reference for the fit rules. It shares no code with the solver.

function getHeightTenths(profile, row) {
  return Math.round(profileData[profile].heightsMm[row] * 10);
}

function evaluatePair(keyboard, slackMm, key, cap) {
  const isShapeAllowed =
    cap.shape === key.shape || (cap.shape === 'STANDARD' && key.shape === 'BAR');
  if (cap.freeCount === 0 || cap.widthU !== key.widthU || !isShapeAllowed) return null;

  const difference = Math.abs(
    getHeightTenths(cap.profile, cap.row) - getHeightTenths(keyboard.profile, key.row),
  );
  const moulds = profileData[keyboard.profile].mouldLabels;
  const isOwn = cap.legend === key.label;
  const isBlank = cap.legend === '';
  const isTwin =
    cap.profile === keyboard.profile &&
    moulds?.[cap.row] === moulds?.[key.row] &&
    (isOwn || isBlank);
  const isExact = isTwin || (cap.row === key.row && difference <= 1);
  const isNeighbour = Math.abs(cap.row - key.row) <= 1 && difference <= Math.round(slackMm * 10);
  if (!isExact && !isNeighbour) return null;
  return { cap, isOwn, isBlank, isTwin, isExact, difference: isExact ? 0 : difference };
}

function scoreAssignment(pairs) {
  const assigned = pairs.filter(Boolean);
  const sumPairs = (getValue) => assigned.reduce((sum, pair) => sum + Number(getValue(pair)), 0);
  return [
    -sumPairs((pair) => pair.isExact),
    -assigned.length,
    -sumPairs((pair) => pair.isOwn),
    -sumPairs((pair) => pair.isBlank),
    sumPairs((pair) => pair.difference),
    sumPairs((pair) => pair.cap.setRank),
    sumPairs((pair) => pair.cap.order),
    Math.max(0, ...assigned.map((pair) => pair.difference)),
    ...pairs.map((pair) => pair?.cap.order ?? 1e6),
  ];
}

function isLowerScore(score, otherScore) {
  const index = score.findIndex((value, valueIndex) => value !== otherScore[valueIndex]);
  return index >= 0 && score[index] < otherScore[index];
}

function searchBestPairs(openKeys, listPairs) {
  let best = null;
  function extendAssignment(pairs) {
    if (pairs.length === openKeys.length) {
      const score = scoreAssignment(pairs);
      if (!best || isLowerScore(score, best.score)) best = { score, pairs };
      return;
    }
    for (const pair of listPairs(openKeys[pairs.length])) {
      pair.cap.freeCount -= 1;
      extendAssignment([...pairs, pair]);
      pair.cap.freeCount += 1;
    }
    extendAssignment([...pairs, null]);
  }
  extendAssignment([]);
  return best.pairs;
}

export function computeBruteForceFit(keyboard, sets, slackMm) {
  const caps = [...sets]
    .sort(
      (left, right) =>
        Number(right.profile === keyboard.profile) - Number(left.profile === keyboard.profile),
    )
    .flatMap((set, setRank) => set.caps.map((cap) => ({ ...cap, profile: set.profile, setRank })))
    .map((cap, order) => ({ ...cap, order, freeCount: cap.count }));
  const listPairs = (key) =>
    caps.map((cap) => evaluatePair(keyboard, slackMm, key, cap)).filter(Boolean);
  const pairsByKey = new Map();
  const listOpenKeys = () => keyboard.positions.filter((key) => !pairsByKey.has(key));

  for (const isEligible of [
    (pair, key) => pair.isExact && pair.cap.row === key.row,
    (pair) => pair.isTwin,
  ]) {
    for (const key of listOpenKeys()) {
      const [bestPair] = listPairs(key)
        .filter((pair) => pair.isOwn && isEligible(pair, key))
        .sort(
          (left, right) => left.cap.setRank - right.cap.setRank || left.cap.row - right.cap.row,
        );
      if (!bestPair) continue;
      bestPair.cap.freeCount -= 1;
      pairsByKey.set(key, bestPair);
    }
  }

  const openKeys = listOpenKeys();
  searchBestPairs(openKeys, listPairs).forEach((pair, index) =>
    pairsByKey.set(openKeys[index], pair),
  );
  return keyboard.positions.map((key) => {
    const pair = pairsByKey.get(key);
    if (!pair) return { state: 'MISSING', capId: null };
    return { state: pair.isExact ? 'EXACT' : 'NEIGHBOUR', capId: pair.cap.id };
  });
}
