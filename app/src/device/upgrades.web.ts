import {useEffect} from 'react';

/** Long enough to read that something was saved, and for a first visit to have the link to itself. */
const QUIET_MS = 5_000;

let holds = 0;
let outdated = false;
let restart: ReturnType<typeof setTimeout> | undefined;

function restartWhenQuiet(): void {
    clearTimeout(restart);
    if (outdated && holds === 0) {
        restart = setTimeout(() => location.reload(), QUIET_MS);
    }
}

export function fetchUpgrade(): void {
    // It fails with no signal, and past a certificate warning. The app then runs on the files that it has.
    navigator.serviceWorker
        ?.register('/sw.js')
        .then(registration => registration.update())
        .catch(() => undefined);
}

export function useUpgradeHold(held: boolean): void {
    useEffect(() => {
        if (!held) {
            return;
        }
        holds += 1;
        restartWhenQuiet();
        return () => {
            holds -= 1;
            restartWhenQuiet();
        };
    }, [held]);
}

/** Keeps the app's files on the device. Once newer ones are there, each tab restarts at its own safe moment. */
export function takeUpgrades(): void {
    let hadFiles = !!navigator.serviceWorker?.controller;
    navigator.serviceWorker?.addEventListener('controllerchange', () => {
        outdated = hadFiles;
        hadFiles = true;
        restartWhenQuiet();
    });
    for (const activity of ['pointerdown', 'input', 'scroll']) {
        window.addEventListener(activity, restartWhenQuiet, {capture: true, passive: true});
    }
    setTimeout(fetchUpgrade, QUIET_MS);
}
