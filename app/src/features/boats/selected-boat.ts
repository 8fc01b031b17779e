import { defineLocalValue } from '../../store/local-value';

export const selectedBoatId = defineLocalValue<string | null>('selectedBoatId', null);
