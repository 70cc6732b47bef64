// pdf.js needs iterator helpers, which Hermes and Node 20 lack. Metro cannot bundle 'core-js/es/iterator' whole.
import 'core-js/es/iterator/every.js';
import 'core-js/es/iterator/filter.js';
import 'core-js/es/iterator/find.js';
import 'core-js/es/iterator/flat-map.js';
import 'core-js/es/iterator/for-each.js';
import 'core-js/es/iterator/map.js';
import 'core-js/es/iterator/reduce.js';
import 'core-js/es/iterator/some.js';
import 'core-js/es/iterator/to-array.js';

// pdf.js passes null as the options, on which Expo's structuredClone throws, and text extraction then never settles.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = <Value>(value: Value, options?: StructuredSerializeOptions | null): Value =>
  cloneValue(value, options ?? undefined);
