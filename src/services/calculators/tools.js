/**
 * The tools whose results can be saved.
 * tone is the icon's color; routeName defaults to the shared calculator screen.
 */
export const TOOLS = [
  {
    id: 'pvAdvice',
    nameKey: 'common.tools.pvAdvice',
    icon: 'solar-power-variant',
    tone: 'solar',
    routeName: 'AdviceResult',
  },
  {
    id: 'voltageDrop',
    nameKey: 'common.tools.voltageDrop',
    icon: 'trending-down',
    tone: 'electrical',
  },
  {
    id: 'voltageRise',
    nameKey: 'common.tools.voltageRise',
    icon: 'transmission-tower',
    tone: 'electrical',
  },
  {
    id: 'cableBreaker',
    nameKey: 'common.tools.cableBreaker',
    icon: 'electric-switch',
    tone: 'electrical',
  },
  {
    id: 'stringVoltage',
    nameKey: 'common.tools.stringVoltage',
    icon: 'solar-panel',
    tone: 'electrical',
  },
  { id: 'stringFuse', nameKey: 'common.tools.stringFuse', icon: 'fuse', tone: 'electrical' },
  {
    id: 'powerCurrent',
    nameKey: 'common.tools.powerCurrent',
    icon: 'flash-outline',
    tone: 'electrical',
  },
  {
    id: 'optimizer',
    nameKey: 'common.tools.optimizer',
    icon: 'swap-horizontal',
    tone: 'electrical',
    routeName: 'Optimizer',
  },
  {
    id: 'busbar',
    nameKey: 'common.tools.busbar',
    icon: 'view-split-vertical',
    tone: 'electrical',
  },
  {
    id: 'inverterAdvice',
    nameKey: 'common.tools.inverterAdvice',
    icon: 'sine-wave',
    tone: 'solar',
  },
  { id: 'battery', nameKey: 'common.tools.battery', icon: 'home-battery-outline', tone: 'solar' },
  { id: 'yield', nameKey: 'common.tools.yield', icon: 'white-balance-sunny', tone: 'solar' },
  { id: 'payback', nameKey: 'common.tools.payback', icon: 'piggy-bank-outline', tone: 'solar' },
];

export function getTool(toolId) {
  const tool = TOOLS.find((candidate) => candidate.id === toolId);
  if (!tool) {
    throw new RangeError(`toolId must be the id of an entry in TOOLS, received ${toolId}`);
  }
  return tool;
}

/**
 * Returns the route that opens a tool.
 *
 * @param {{ inputs?: object, calculationId?: string }} [params] inputs override the defaults.
 */
export function getToolRoute(toolId, params = {}) {
  return { name: getTool(toolId).routeName ?? 'Calculator', params: { toolId, ...params } };
}
