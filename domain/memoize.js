/** Makes `work(object)` run once for each object, for as long as that object lives. */
export const oncePerObject = (work) => {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, work(object));
    return results.get(object);
  };
};

/** The entry of a Map under `key`, which `make` supplies the first time. */
export const entryOf = (map, key, make) => {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
};
