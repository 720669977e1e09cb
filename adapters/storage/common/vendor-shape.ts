import type { z } from 'zod';

type DeepPartial<T> = T extends object ? { [Key in keyof T]?: DeepPartial<T[Key]> } : T;

/**
 * Use as `z.object({ … } satisfies VendorShape<T>)`: a field that the vendor's type `T` lacks, or
 * declares with another type, then fails to compile.
 */
export type VendorShape<T> = { [Key in keyof T]?: z.ZodType<DeepPartial<T[Key]>> };
