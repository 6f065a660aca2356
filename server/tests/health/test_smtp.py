import email
import email.policy
import socketserver
import ssl
import threading

import pytest

from tabuh.box.identity import get_identity
from tabuh.health.smtp import MailClient, MailSettings


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            if line.upper().startswith(b"DATA"):
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.messages.append(message)
            self.wfile.write(b"250 ok\r\n")


@pytest.fixture
def smtp_server(app):
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        yield server


def send_one_mail(server, security):
    threading.Thread(target=server.handle_request, daemon=True).start()
    settings = MailSettings(host="127.0.0.1", port=server.server_address[1], security=security)
    MailClient(settings).send_mail("nazir@example.org", "مصلى الإخلاص", "رسالة")


def test_arabic_mail_arrives_intact(smtp_server):
    send_one_mail(smtp_server, "none")

    (message,) = smtp_server.messages
    assert (message["Subject"], message.get_content().strip()) == ("مصلى الإخلاص", "رسالة")


def test_server_with_an_untrusted_certificate_is_refused(smtp_server):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(get_identity().certificate_path, get_identity().private_key_path)
    smtp_server.socket = context.wrap_socket(smtp_server.socket, server_side=True)

    with pytest.raises(ssl.SSLCertVerificationError):
        send_one_mail(smtp_server, "tls")
