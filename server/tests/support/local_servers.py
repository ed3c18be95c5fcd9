"""Loopback servers that play the external services."""

import email
import email.policy
import json
import socket
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread

from tests.support.fakes import FakeMailer

LOOPBACK_ADDRESS = ("127.0.0.1", 0)


def find_free_port():
    with socket.create_server(LOOPBACK_ADDRESS) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_in_thread(server):
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    with server:
        try:
            yield server
        finally:
            server.shutdown()


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.wfile.write(b"221 closing\r\n")
                return
            if command == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.inbox.send_message(email.message_from_bytes(content, policy=email.policy.default))
            self.wfile.write(b"250 ok\r\n")


class SmtpServer(ThreadingTCPServer):
    """Accepts every message, without STARTTLS, and appends it to `inbox`."""

    def __init__(self):
        super().__init__(LOOPBACK_ADDRESS, SmtpHandler)
        self.port = self.server_address[1]
        self.inbox = FakeMailer()


class JsonHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(
            {"path": self.path, "headers": self.headers, "body": json.loads(body or "null")}
        )
        self.server.request_received.set()
        if self.server.is_unresponsive:
            # Returns when the client disconnects.
            self.rfile.read()
            return
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps(self.server.body).encode())

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        pass


class JsonServer(ThreadingHTTPServer):
    """Records each request and answers it with `status` and `body`."""

    def __init__(self):
        super().__init__(LOOPBACK_ADDRESS, JsonHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.request_received = Event()
        self.is_unresponsive = False
        self.status = 200
        self.body = {}
