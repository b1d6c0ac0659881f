import { useCallback } from 'react';
import { getToolRoute } from '../../services/calculators/tools';
import { useOpenRoute } from './useOpenRoute';

/** Returns openTool(toolId, { inputs, calculationId }). */
export function useOpenTool() {
  const openRoute = useOpenRoute();
  return useCallback(
    (toolId, toolParams) => {
      const { name, params } = getToolRoute(toolId, toolParams);
      openRoute(name, params);
    },
    [openRoute],
  );
}
