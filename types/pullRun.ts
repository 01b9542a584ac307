export const TOOLS = ['WIRE_PULLER', 'RING_PULLER', 'STABILIZER_CHECK', 'HAND'] as const;
export type Tool = (typeof TOOLS)[number];

export interface PullRunStep {
  tool: Tool;
  positionIds: string[];
  title: string;
  notes: string[];
}
