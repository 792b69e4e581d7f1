import socket

from tests.support.server_process import ServerProcess

UVICORN_ARGUMENTS = ["-m", "uvicorn", "--factory", "porchlight.main:create_production_app"]


class ProductionProcess(ServerProcess):
    """The documented production command. Its providers and mail server refuse connections."""

    def __init__(self, database_url):
        super().__init__(database_url)
        # Bound but not listening, so that nothing else can take the port.
        self._refusing_socket = socket.socket()
        self._refusing_socket.bind(("127.0.0.1", 0))

    def close(self):
        super().close()
        self._refusing_socket.close()

    def build_arguments(self):
        return UVICORN_ARGUMENTS

    def build_settings(self):
        address = f"127.0.0.1:{self._refusing_socket.getsockname()[1]}"
        return {
            "DATABASE_URL": self.database_url,
            "SECRET_KEY": "test-secret-key-with-32-characters",
            "TRANSLATOR_URL": f"http://{address}",
            "PLACES_URL": f"http://{address}",
            "SMTP_URL": f"smtp://{address}",
            "MAIL_FROM": "porchlight@example.com",
            "BCRYPT_ROUNDS": "4",
        }
