export function watchOtherTabs(onStored: (key: string) => void): () => void {
    const listener = ({key}: StorageEvent): void => onStored(key ?? '');
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
}
