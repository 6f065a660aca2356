package my.tabuh.pinnedtunnel

import java.net.Socket

/** For each "port fingerprint" line on stdin, prints the server's fingerprint and a tunnel's port. */
fun main() {
    for (line in generateSequence(::readlnOrNull)) {
        val (port, fingerprint) = line.split(" ")
        val connect = { Socket("127.0.0.1", port.toInt()) }
        println("${readFingerprint(connect)} ${PinnedTunnel(fingerprint, connect).port}")
    }
}
