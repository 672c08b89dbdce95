import { Server } from "socket.io";
import { hasAccess, isVisibleTo } from "#core";
import { authenticate, membershipOf } from "./services/auth/sessions.service.js";
import { toApiError } from "./utils/ApiError.js";

// Phones send nothing but their token.
const MAX_MESSAGE_BYTES = 4096;

const userRoom = (userId) => `user:${userId}`;
const sessionRoom = (sessionId) => `session:${sessionId}`;

/**
 * Tells members that their family changed. Rooms are per user, and the audience is worked out at
 * each write, so someone who has lost access hears nothing even on a socket that is still open.
 */
export function createSockets(httpServer, context) {
  const { families, log, now, store } = context;
  const io = new Server(httpServer, {
    adapter: store.socketAdapter,
    cors: { origin: "*" },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    serveClient: false,
  });

  async function admit(socket) {
    const session = await authenticate(context, socket.handshake.auth.token);
    await membershipOf(context, session);
    socket.data.session = session;
  }

  function toRefusal(error) {
    const { status, body } = toApiError(error, log);
    return Object.assign(new Error(body.message), { data: { status, ...body } });
  }

  function checkAgain(socket) {
    admit(socket).catch((error) => {
      if (toApiError(error, log).status < 500) socket.disconnect(true);
    });
  }

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      (error) => next(toRefusal(error)),
    ),
  );

  io.on("connection", (socket) => {
    const { id, userId } = socket.data.session;
    socket.join([userRoom(userId), sessionRoom(id)]);
    // A sign-out during the handshake found no socket to close. Later, access can also end with no
    // word to this process: the operator resets a password, or the plan runs out.
    checkAgain(socket);
    socket.conn.on("heartbeat", () => checkAgain(socket));
  });

  // The adapter's own broadcast tells even this process's phones only once MongoDB has stored it.
  const tell = (rooms) => io.local.to(rooms).emit("family:changed");
  io.on("tell", tell);

  families.onWritten((familyId, changes, { family, members }) => {
    const rooms = members
      .filter((member) => hasAccess(member, family, now()))
      .filter((member) =>
        changes.some(({ collection, fields }) => isVisibleTo(member, collection, fields)),
      )
      .map((member) => userRoom(member.userId));
    // With no room, socket.io would tell everyone.
    if (rooms.length === 0) return;
    tell(rooms);
    if (store.socketAdapter) io.serverSideEmit("tell", rooms);
  });

  return {
    disconnectSession: (sessionId) => io.in(sessionRoom(sessionId)).disconnectSockets(true),
    disconnectUser: (userId, keptSessionId) =>
      io.in(userRoom(userId)).except(sessionRoom(keptSessionId)).disconnectSockets(true),
    /** Also closes the HTTP server. */
    close: () => io.close(),
  };
}
