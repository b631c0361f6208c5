@rem `npm start` needs sh's exec for a signal to reach the server. Windows has no exec, and finds this file instead.
@%*
