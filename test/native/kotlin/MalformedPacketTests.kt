package com.kithbell.checks

import com.kithbell.core.dns.DnsFilter
import com.kithbell.core.dns.HostAnswers
import com.kithbell.core.dns.UdpPacket
import com.kithbell.core.dns.refuseConnection
import com.kithbell.core.dns.setU16
import kotlin.random.Random

private const val PACKETS_PER_VERSION = 50_000

private fun Random.damage(
    packet: ByteArray,
    ipHeader: Int,
): ByteArray =
    when (nextInt(5)) {
        0 -> nextBytes(nextInt(200))
        1 -> packet.copyOf(nextInt(packet.size))
        2 -> (0..nextInt(4)).fold(packet) { bytes, _ -> bytes.withByte(nextInt(bytes.size), nextInt(256)) }
        3 -> withTrueLengths(packet.copyOf(nextInt(ipHeader + 8, packet.size)), ipHeader)
        else -> withTrueLengths(packet.copyOf(ipHeader + 20) + ByteArray(nextInt(400)) { nextInt(70).toByte() }, ipHeader)
    }

/** Gets a damaged DNS message past the checks of the layers around it. */
private fun withTrueLengths(
    packet: ByteArray,
    ipHeader: Int,
): ByteArray {
    if (ipHeader == 20) packet.setU16(2, packet.size) else packet.setU16(4, packet.size - ipHeader)
    packet.setU16(ipHeader + 4, packet.size - ipHeader)
    return packet
}

fun Suite.malformedPacketTests() {
    test("no value of any byte of a TCP opening throws, and a reset is never answered with another") {
        val damaged = IPV4_OPENING.indices.flatMap { at -> List(256) { IPV4_OPENING.withByte(at, it) } + listOf(IPV4_OPENING.copyOf(at)) }
        val resets = damaged.mapNotNull(::refuseConnection)
        check(resets.isNotEmpty()) { "No opening was refused" }
        assertEquals(0, resets.mapNotNull(::refuseConnection).size)
    }
    for ((version, query, ipHeader) in listOf(Triple(4, IPV4_QUERY, 20), Triple(6, IPV6_QUERY, 40))) {
        test("IPv$version: nothing throws, every reply is well formed, and a good query is still answered") {
            val random = Random(version)
            val hosts = HostAnswers(ManualScheduler()) { _, reply -> reply(random.nextBoolean()) }
            val filter = DnsFilter(hosts, { _, reply -> reply(random.nextBytes(random.nextInt(600))) }) {}
            var answered = 0
            repeat(PACKETS_PER_VERSION) {
                val packet = random.damage(query, ipHeader)
                filter.handle(packet) { reply ->
                    answered++
                    assertEquals(UdpPacket.parse(packet)!!.payload.take(2), UdpPacket.parse(reply)!!.payload.take(2))
                }
            }
            note("IPv$version: ${PACKETS_PER_VERSION - answered} dropped, $answered answered")
            check(answered > 0) { "No damaged packet reached the DNS layer" }
            var replies = 0
            filter.handle(query) { replies++ }
            assertEquals(1, replies)
        }
    }
}
