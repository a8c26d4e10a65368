/** Selects the same option for the same `key` on every device. */
export function selectByHash<Option>(options: readonly [Option, ...Option[]], key: string): Option {
  let hash = 0;
  for (let index = 0; index < key.length; index++)
    hash = (hash * 31 + key.charCodeAt(index)) % 65_521;
  return options[hash % options.length] ?? options[0];
}
