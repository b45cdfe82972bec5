import type { z } from "zod/v3";

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<T>(text: string, schema: z.ZodType<T, z.ZodTypeDef, unknown>): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
