// A list draws its later rows when the browser is idle. After a touch Chromium may report no idle time for minutes,
// and the list would end at its first rows, so the wait is given a deadline.
const whenIdle = window.requestIdleCallback?.bind(window);
if (whenIdle) {
    window.requestIdleCallback = (task, options) => whenIdle(task, {timeout: 200, ...options});
}

export {};
