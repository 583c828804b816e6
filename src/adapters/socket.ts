export type CreateSocket = (url: string) => WebSocket;
