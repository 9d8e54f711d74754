import socket
import threading
from contextlib import suppress


class DatabaseProxy:
    """A loopback TCP proxy to PostgreSQL, through which a test can simulate an outage."""

    def __init__(self, database_host, database_port):
        self._database_host = database_host
        self._database_port = database_port
        self._sockets = []
        self._is_available = True
        # Keeps a connection that is being opened from surviving `start_outage`.
        self._lock = threading.Lock()
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def start_outage(self):
        with self._lock:
            self._is_available = False
            while self._sockets:
                close_socket(self._sockets.pop())

    def end_outage(self):
        self._is_available = True

    def close(self):
        self.start_outage()
        close_socket(self._listener)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                with self._lock:
                    if not self._is_available:
                        client.close()
                        continue
                    database = self._connect_to_database()
                    self._sockets += [client, database]
                for pair in (client, database), (database, client):
                    threading.Thread(target=forward_bytes, args=pair, daemon=True).start()

    def _connect_to_database(self):
        if not self._database_host.startswith("/"):
            return socket.create_connection((self._database_host, self._database_port))
        database = socket.socket(socket.AF_UNIX)
        database.connect(f"{self._database_host}/.s.PGSQL.{self._database_port}")
        return database


def close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()


def forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    close_socket(destination)
