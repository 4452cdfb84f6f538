package com.kithbell.checks

import com.kithbell.core.crypto.Cryptography
import com.kithbell.core.dns.DnsFilter
import com.kithbell.core.dns.HostAnswers
import com.kithbell.core.texts.TextPart
import com.kithbell.core.texts.joinParts
import java.util.Base64
import java.util.HexFormat

/** Lets checks in TypeScript call the core: a line of base64 words in, a line of base64 or "!" out. */
fun serveBridge() {
    System.`in`.bufferedReader().forEachLine { line ->
        val words = line.split(" ").map { String(Base64.getDecoder().decode(it)) }
        val result = runCatching { perform(words.first(), words.drop(1)) }
        println(result.map { Base64.getEncoder().encodeToString(it.toByteArray()) }.getOrDefault("!"))
    }
}

private fun perform(
    operation: String,
    input: List<String>,
): String =
    when (operation) {
        "sha256" -> Cryptography.sha256(input[0])
        "makeKey" -> Cryptography.makeKey()
        "makeKeyPair" -> Cryptography.makeKeyPair().let { "${it.publicKey}\n${it.privateKey}" }
        "deriveKey" -> Cryptography.deriveKey(input[0], input[1], input[2], input[3])
        "seal" -> Cryptography.seal(input[0], input[1], input[2])
        "unseal" -> Cryptography.unseal(input[0], input[1], input[2])
        "joinParts" -> receiveText(input[0], input.drop(1))
        "filter" -> filter(input[0], input[1] == "block", input[2])
        else -> error("No operation $operation")
    }

private fun receiveText(
    sender: String,
    bodies: List<String>,
): String {
    val text = checkNotNull(joinParts(bodies.map { TextPart(sender, it) }, emptyList()))
    return (listOf(text.from) + text.parts).joinToString("\n")
}

/** The host that was asked about, the query that went upstream, and the packet that came back. */
private fun filter(
    packet: String,
    blocked: Boolean,
    upstreamAnswer: String,
): String {
    val hex = HexFormat.of()
    val seen = arrayOf("", "", "")
    val hosts =
        HostAnswers(ManualScheduler()) { host, reply ->
            seen[0] += host
            reply(blocked)
        }
    val upstream = { query: ByteArray, reply: (ByteArray?) -> Unit ->
        seen[1] += hex.formatHex(query)
        reply(hex.parseHex(upstreamAnswer))
    }
    DnsFilter(hosts, upstream) {}.handle(hex.parseHex(packet)) { seen[2] += hex.formatHex(it) }
    return seen.joinToString("\n")
}
