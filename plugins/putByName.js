/** Puts an element in a manifest list, in place of any with the same name. */
module.exports = function putByName(parent, tag, name, attributes) {
  const others = (parent[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
};
