"""gunicorn reads PORT and WEB_CONCURRENCY (the process count) from the environment itself."""

wsgi_app = "counterfoil.wsgi:app"

# An open websocket occupies a greenlet, not a thread.
worker_class = "gevent"
worker_connections = 2000
control_socket_disable = True

# The format omits the client address and the query string, which can hold a transaction's
# currency and date.
accesslog = "-"
access_log_format = '%(t)s "%(m)s %(U)s" %(s)s %(B)s %(M)sms'
