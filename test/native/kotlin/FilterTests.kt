package com.kithbell.checks

import com.kithbell.core.dns.Backoff
import com.kithbell.core.dns.DnsFilter
import com.kithbell.core.dns.HostAnswers

private class WatchedHosts {
    val clock = ManualScheduler()
    val questions = mutableListOf<(Boolean?) -> Unit>()
    val results = mutableListOf<Boolean>()
    val hosts = HostAnswers(clock) { _, reply -> questions += reply }

    fun visit(host: String = "example.net") = hosts.isBlocked(host) { results += it }
}

private class WatchedFilter {
    var upstreamWorks = true
    var outages = 0
    var replies = 0
    private val hosts = HostAnswers(ManualScheduler()) { _, reply -> reply(false) }
    private val filter = DnsFilter(hosts, { query, reply -> reply(query.takeIf { upstreamWorks }) }) { outages++ }

    fun send(
        packet: ByteArray,
        times: Int = 1,
    ) = repeat(times) { filter.handle(packet) { replies++ } }
}

fun Suite.filterTests() {
    fun case(
        name: String,
        body: WatchedHosts.() -> Unit,
    ) = test(name) { WatchedHosts().body() }

    case("queries for one host share one question, and its answer lasts ten minutes") {
        repeat(3) { visit() }
        questions.single()(false)
        clock.advance(HostAnswers.ALLOWED_FOR_MS - 1)
        visit()
        assertEquals(List(4) { false }, results)
        clock.advance(1)
        visit()
        assertEquals(2, questions.size)
    }
    case("no answer in time lets the query through, and is soon asked again") {
        visit()
        questions.single()(null)
        clock.advance(HostAnswers.ASK_AGAIN_AFTER_MS)
        visit()
        questions[1](true)
        assertEquals(listOf(false, true), results)
    }
    case("an answer from before the lists changed is not kept") {
        visit()
        hosts.forget()
        questions.single()(false)
        visit()
        questions[1](true)
        assertEquals(listOf(false, true), results)
    }
    case("a full memory drops the host that was used longest ago") {
        for (index in 0..HostAnswers.CAPACITY) {
            visit("$index.example")
            questions.last()(false)
        }
        questions.clear()
        visit("1.example")
        assertEquals(0, questions.size)
        visit("0.example")
        assertEquals(1, questions.size)
    }
    test("only an unbroken run of failures counts as an outage, and every query is still answered") {
        with(WatchedFilter()) {
            upstreamWorks = false
            send(IPV4_QUERY, DnsFilter.FAILURE_LIMIT - 1)
            upstreamWorks = true
            send(IPV4_QUERY)
            upstreamWorks = false
            send(IPV6_QUERY, DnsFilter.FAILURE_LIMIT - 1)
            assertEquals(0, outages)
            send(IPV6_QUERY)
            assertEquals(1 to DnsFilter.FAILURE_LIMIT * 2, outages to replies)
        }
    }
    test("a filter that keeps failing stays closed for longer, and starts over once it has worked for a while") {
        val backoff = Backoff()
        var now = 0L

        fun failAfter(minutes: Int): Long {
            now += minutes * 60_000
            return backoff.nextPauseMs(now).also { now += it } / 60_000
        }
        assertEquals(listOf(1L, 2L, 4L, 8L, 15L, 15L, 1L), listOf(0, 0, 1, 9, 0, 0, 10).map(::failAfter))
    }
    val notQueries =
        mapOf(
            "a TCP reset" to IPV4_OPENING.withByte(33, 0x04),
            "a TCP acknowledgement" to IPV4_OPENING.withByte(33, 0x12),
            "ICMPv6" to IPV6_QUERY.withByte(6, 58),
            "a fragment" to IPV4_QUERY.withByte(6, 0x20),
            "another port" to IPV4_QUERY.withByte(23, 54),
            "a response" to IPV4_QUERY.withByte(30, 0x81),
            "two questions" to IPV4_QUERY.withByte(33, 2),
            "a name that points to itself" to IPV4_QUERY.withByte(40, 0xc0).withByte(41, 12),
        )
    for ((name, packet) in notQueries) {
        test("$name is dropped") { assertEquals(0, WatchedFilter().apply { send(packet) }.replies) }
    }
}
