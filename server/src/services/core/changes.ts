/** A field that a PATCH leaves out keeps its value, while null clears it. */
export function withChanges<Fields extends object>(before: Fields, change: Partial<NoInfer<Fields>>): Fields {
    return {...before, ...Object.fromEntries(Object.entries(change).filter(([, value]) => value !== undefined))};
}
