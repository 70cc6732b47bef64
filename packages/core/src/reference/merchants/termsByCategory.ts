import type { TermList } from '@safi/core/language';

import type { BuiltInCategoryId } from '../categories';

export type TermsByCategory = Partial<Record<BuiltInCategoryId, TermList>>;
