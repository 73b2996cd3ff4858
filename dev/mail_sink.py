"""An SMTP server that delivers nothing and saves each message as an .eml file."""

import argparse
import asyncio
import contextlib
import time
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class DirectoryHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content
        path = self.output_directory / f"{time.time_ns()}.eml"
        # The rename keeps a reader from seeing a partly written file.
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_bytes(content)
        temporary_path.rename(path)

        message = message_from_bytes(content, policy=policy.default)
        text = message.get_body(["plain"]).get_content()
        print(f"Mail to {message['To']}: {message['Subject']} ({path})\n{text}", flush=True)
        return "250 OK"


async def run_sink(port: int, output_directory: Path) -> None:
    handler = DirectoryHandler(output_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    print(f"Mail sink listening on port {port}; saving to {output_directory}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(run_sink(arguments.port, arguments.output_directory))
