import os

wsgi_app = "config.asgi:application"
worker_class = "uvicorn_worker.UvicornWorker"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, 8)))
keepalive = 30
graceful_timeout = 10

# A missing setting then stops the server at once, with one traceback.
preload_app = True
# All instances on a machine would share the one default socket path.
control_socket_disable = True
