package com.kithbell.checks

import java.util.HexFormat

/** UDP from port 49999 to 53, asking for the A record of pay.example.net. */
private const val DATAGRAM = "c34f003500290000" + "123401000001000000000000" + "03706179076578616d706c65036e657400" + "00010001"

val IPV4_QUERY: ByteArray = HexFormat.of().parseHex("4500003d0000400040110000" + "c0000234c0000235" + DATAGRAM)

val IPV6_QUERY: ByteArray =
    HexFormat.of().parseHex("6000000000291140" + "fd6b6974686200000000000000000052" + "fd6b6974686200000000000000000053" + DATAGRAM)

/** A TCP SYN from port 49999 to 853. */
val IPV4_OPENING: ByteArray =
    HexFormat.of().parseHex("450000280000400040060000" + "c0000234c0000235" + "c34f0355" + "0000000100000000" + "5002ffff00000000")

fun ByteArray.withByte(
    at: Int,
    value: Int,
): ByteArray = copyOf().also { it[at] = value.toByte() }
