export const babyRoom = (babyId) => `baby:${babyId}`;
export const userRoom = (userId) => `user:${userId}`;
export const sessionRoom = (sessionId) => `session:${sessionId}`;
