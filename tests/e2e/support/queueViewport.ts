/** A list mounts only the rows near the viewport, and other tests add rows to the admin queues. */
export const QUEUE_VIEWPORT = { width: 390, height: 6000 };
