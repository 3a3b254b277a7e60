export const createFakeMediaStore = () => {
  const urisById = new Map<string, string>()

  return {
    urisById,
    put: async ({name}) => {
      urisById.set(name, `stored/${name}`)

      return name
    },
    get: async id => urisById.get(id) ?? null,
    exists: async uri => [...urisById.values()].includes(uri),
    remove: async id => {
      urisById.delete(id)
    }
  }
}
