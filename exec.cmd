@rem `npm start` begins with `exec`, so that signals reach the server and not the shell. Windows has no such command,
@rem and finds this file instead, which runs the rest of the line.
@%*
