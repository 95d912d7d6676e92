import { z } from 'zod';
import type { RiskZone } from '../domain/riskZones';
import type { components } from '../generated/api';
import type { HttpClient } from './httpClient';

export interface ZonesApi {
  /** Resolves with an empty list when the server has no zones imported. */
  getZones: (signal?: AbortSignal) => Promise<RiskZone[]>;
}

const latLngSchema = z.tuple([z.number(), z.number()]);
const ringSchema = z.array(latLngSchema).min(3);

export const riskZonesSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    level: z.enum(['elevated', 'high']),
    polygon: ringSchema,
    holes: z.array(ringSchema),
    labelPoint: latLngSchema,
    reviewedAt: z.iso.date(),
    sources: z.array(
      z.object({
        kind: z.enum(['police_calls', 'area_statistics', 'press_report']),
        publisher: z.string(),
        url: z
          .string()
          .regex(/^https?:\/\//)
          .nullable(),
        firstYear: z.int().nullable(),
        lastYear: z.int().nullable(),
        incidentCount: z.int().nullable(),
      }),
    ),
  }),
) satisfies z.ZodType<components['schemas']['RiskZone'][]>;

export function createHttpZonesApi(httpClient: HttpClient): ZonesApi {
  return {
    getZones: signal => httpClient.sendRequest({ url: '/zones', schema: riskZonesSchema, signal }),
  };
}
