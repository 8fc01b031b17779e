const NEAPS_CREDIT = 'Neaps tide database (https://github.com/openwatersio/tide-database).';
const NEAPS_MODIFICATIONS =
  'Modified: see https://github.com/openwatersio/tide-database#modifications-to-source-data';

/** The notices that the sources of places.json require the app to display. */
export const PLACE_CREDITS: readonly { title: string; text: string; url: string }[] = [
  {
    title: 'Towns and regions',
    text: 'GeoNames, licensed CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). Filtered, merged with the other sources and rounded for this app.',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Harbours and bays',
    text: `${NEAPS_CREDIT} Sources: US National Oceanic and Atmospheric Administration (public domain) and Canadian Hydrographic Service.`,
    url: 'https://github.com/openwatersio/tide-database',
  },
  {
    title: 'Harbours and bays from TICON-4',
    text: `${NEAPS_CREDIT} Source: Hart-Davis, M., Dettmering, D., Seitz, F. (2025), TICON-4: TIdal CONstants based on GESLA-4 sea-level records, SEANOE, https://doi.org/10.17882/109129. Licensed CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). ${NEAPS_MODIFICATIONS}`,
    url: 'https://doi.org/10.17882/109129',
  },
  {
    title: 'Harbours in Norway',
    text: `${NEAPS_CREDIT} Source: Kartverket / Norwegian Mapping Authority, Hydrographic Service. Licensed CC BY 4.0 (https://www.kartverket.no/en/api-and-data/terms-of-use). ${NEAPS_MODIFICATIONS}`,
    url: 'https://www.kartverket.no/en/api-and-data/terms-of-use',
  },
  {
    title: 'Ports',
    text: 'sea-ports, copyright 2016 marchah, MIT License.',
    url: 'https://github.com/marchah/sea-ports',
  },
];
