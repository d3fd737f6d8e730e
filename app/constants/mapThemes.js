import { colors } from './theme.js';

/** The map's colours. Every other surface is dark at all hours. */
export const MAP_THEMES = {
  day: {
    land: '#D0D6D1',
    park: '#BCD9B4',
    water: '#A9CBE3',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    streetEdge: '#A3AAA8',
    label: '#252C35',
    labelHalo: '#FFFFFF',
    routeEdge: colors.navy,
    approach: colors.mapAvenue,
  },
  night: {
    land: '#0B1016',
    park: colors.mapPark,
    water: colors.navy,
    street: '#36424F',
    avenue: '#4D5B6B',
    streetEdge: '#0B1016',
    label: '#E4E8EC',
    labelHalo: '#0B1016',
    routeEdge: colors.page,
    approach: colors.text,
  },
};
