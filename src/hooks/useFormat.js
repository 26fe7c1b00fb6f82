import { createFormat } from '@cradlenote/core/format.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';

export const useFormat = () => {
  const units = useSelector((state) => state.settings.units);
  const hour12 = useServices().locale.hour12();
  return useMemo(() => createFormat({ units, hour12 }), [units, hour12]);
};
