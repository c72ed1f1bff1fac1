import { customType, timestamp } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Buffer<ArrayBuffer> }>({ dataType: () => 'bytea' });

export const instant = () => timestamp({ withTimezone: true });
