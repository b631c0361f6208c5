/** A browser with no share sheet, or one that refuses to open it, copies the text. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
    try {
        await navigator.share({text});
    } catch (error) {
        const dismissed = error instanceof Error && error.name === 'AbortError';
        if (!dismissed) {
            await navigator.clipboard.writeText(text);
            return 'copied';
        }
    }
    return 'offered';
}
