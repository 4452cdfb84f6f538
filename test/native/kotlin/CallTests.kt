package com.kithbell.checks

import com.kithbell.core.calls.CallDecision
import com.kithbell.core.calls.CallTable
import com.kithbell.core.calls.timeToAnswerCall

private const val BY_HAND = "+12025550101"
private const val REPORTED = "+12025550102"
private const val TRUSTED = "+12025550103"
private const val SUSPICIOUS = "+12025550104"
private const val STRANGER = "+12025550105"
private const val HIDDEN = "hidden"

private val ADULT =
    CallTable("US", setOf(BY_HAND), setOf(REPORTED, TRUSTED), setOf(TRUSTED, BY_HAND), mapOf(SUSPICIOUS to "Take care"), false, 0)
private val CHILD = ADULT.copy(blockOthers = true)

private fun CallTable.blocked(now: Long = 1_000): List<String> =
    listOf(BY_HAND, REPORTED, TRUSTED, SUSPICIOUS, STRANGER, HIDDEN).filter { decide(setOf(it) - HIDDEN, now).block }

fun Suite.callTests() {
    test("a hand-made block beats an allowance, which beats a report") {
        assertEquals(listOf(BY_HAND, REPORTED), ADULT.blocked())
    }
    test("a child hears only trusted numbers") {
        assertEquals(listOf(BY_HAND, REPORTED, SUSPICIOUS, STRANGER, HIDDEN), CHILD.blocked())
    }
    test("after an emergency call only hand-made blocks hold, until the window ends") {
        val table = CHILD.copy(emergencyUntil = 5_000)
        assertEquals(listOf(BY_HAND), table.blocked(now = 4_999))
        assertEquals(CHILD.blocked(), table.blocked(now = 5_000))
    }
    test("only a call that rings is labelled") {
        assertEquals(CallDecision(false, "Take care"), ADULT.decide(setOf(SUSPICIOUS), 1))
        assertEquals(CallDecision(true), CHILD.decide(setOf(SUSPICIOUS), 1))
    }
    test("a number that two SIMs read differently is neither blocked nor labelled on a guess") {
        assertEquals(CallDecision(false), ADULT.decide(setOf(BY_HAND, SUSPICIOUS), 1))
        assertEquals(CallDecision(false), CHILD.decide(setOf(TRUSTED, STRANGER), 1))
        assertEquals(CallDecision(true), ADULT.decide(setOf(BY_HAND, REPORTED), 1))
    }
    test("starting the process counts against a call's four seconds") {
        assertEquals(listOf(2_800L, 0L), listOf(1_200L, 4_500L).map { timeToAnswerCall(it, callAgeMs = it + 100) })
    }
    test("a process that started before the call has all four") {
        assertEquals(listOf(4_000L, 4_000L), listOf(4_500L, 60_000L).map { timeToAnswerCall(it, callAgeMs = 100) })
    }
    test("a call that Android stopped waiting for cannot be answered") {
        assertEquals(null, timeToAnswerCall(6_000, callAgeMs = 6_100))
    }
    test("when the call's age is unknown, only a young process counts as started for it") {
        assertEquals(listOf(2_800L, 4_000L), listOf(1_200L, 60_000L).map { timeToAnswerCall(it, callAgeMs = null) })
    }
}
